export const editorScreens = {};
