// firebase-functions logs each callable request with the console.debug that it finds on load.
console.debug = () => undefined;
