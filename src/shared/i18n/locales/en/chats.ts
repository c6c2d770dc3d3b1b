export const chats = { errors: { editWindowExpired: 'A message can be edited for 24 hours.' } };
