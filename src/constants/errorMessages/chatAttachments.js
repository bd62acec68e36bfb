export const CHAT_ATTACHMENT_ERROR_MESSAGES = {
  invalid_recording: 'This recording cannot be read. Use an MP4, MOV or WebM file.',
  voice_too_long: 'A voice message can be up to 5 minutes long.',
};
