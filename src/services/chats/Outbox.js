import { useChatStore } from '../../stores/chatStore';
import { useSocketStore } from '../../stores/socketStore';
import { showErrorToast } from '../../stores/toastStore';
import { releaseAttachmentFile, uploadAttachment } from '../chatMedia/attachments';
import { reportError, reportUnlessApiError } from '../crashReports';
import { sendFrame, subscribeToFrames } from '../socket/socket';
import { addToHistory } from './history';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 3000;
// A `timeout` is left out: repeating a slow upload indefinitely would block the later ones.
const TRANSIENT_ERROR_CODES = ['network', 'rate_limited', 'unavailable'];

export function reportStorageError(error) {
  reportError(error);
  showErrorToast({ code: 'storage_failed' });
}

export function needsUpload(message) {
  return Boolean(message.file) && !message.attachmentId;
}

/**
 * Delivers one user's messages. One frame is in flight at a time, which keeps their order, and the
 * server ignores a repeated id. Uploads run separately, so they never delay text.
 */
export class Outbox {
  messages = [];
  isOpen = false;
  upload = null;
  inFlightId = null;
  resendTimerId = null;
  uploadTimerId = null;
  unsubscribeFunctions = [];

  constructor(storage) {
    this.storage = storage;
  }

  async open() {
    const entries = await this.storage.loadEntries();
    this.isOpen = true;
    this.unsubscribeFunctions = [
      useSocketStore.subscribe(() => this.resendMessages()),
      subscribeToFrames('message.new', (message) => this.handleMessage(message)),
      subscribeToFrames('error', (error) => this.handleError(error)),
    ];
    this.setMessages(entries.map(({ message }) => message));
  }

  close() {
    this.isOpen = false;
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.resendTimerId);
    clearTimeout(this.uploadTimerId);
  }

  addMessage(fields) {
    const queueIndex = (this.messages.at(-1)?.queueIndex ?? 0) + 1;
    const message = { ...fields, status: 'sending', queueIndex };
    this.saveMessage(message);
    this.setMessages([...this.messages, message]);
  }

  updateMessage(messageId, changes) {
    const message = this.findMessage(messageId);
    if (!message || !this.isOpen) return;

    const updatedMessage = { ...message, ...changes };
    this.saveMessage(updatedMessage);
    this.setMessages(this.messages.map((other) => (other === message ? updatedMessage : other)));
  }

  async removeMessage(messageId, attachment = null) {
    const message = this.findMessage(messageId);
    if (!message) return;

    if (this.upload?.messageId === messageId) this.upload.controller.abort();
    this.setMessages(this.messages.filter((other) => other !== message));
    await this.storage.deleteEntry(message);
    if (message.file) await releaseAttachmentFile(message, attachment);
  }

  findMessage(messageId) {
    return this.messages.find(({ id }) => id === messageId);
  }

  saveMessage(message) {
    const entry = { id: message.id, sequence: message.queueIndex, message };
    this.storage.saveEntry(entry).catch(reportStorageError);
  }

  setMessages(messages) {
    this.messages = messages;
    useChatStore.setState({ pendingMessages: messages });
    this.processMessages();
  }

  handleMessage(message) {
    // The stored message is cached first, so that its bubble never disappears.
    addToHistory(message);
    this.removeMessage(message.id, message.attachment).catch(reportError);
  }

  handleError({ code, id }) {
    if (!id || id !== this.inFlightId) return;

    if (TRANSIENT_ERROR_CODES.includes(code)) this.scheduleResend(RETRY_DELAY_MS);
    // Retry uploads again, because the server deletes attachments that stay unsent.
    else this.updateMessage(id, { status: 'failed', errorCode: code, attachmentId: undefined });
  }

  scheduleResend(delayMs) {
    clearTimeout(this.resendTimerId);
    this.resendTimerId = setTimeout(() => this.resendMessages(), delayMs);
  }

  resendMessages() {
    this.inFlightId = null;
    this.processMessages();
  }

  processMessages() {
    if (!this.isOpen || useSocketStore.getState().status !== 'connected') return;

    const unsentMessages = this.messages.filter(({ status }) => status === 'sending');
    const uploadMessage = unsentMessages.find(needsUpload);
    if (uploadMessage && !this.upload) this.uploadFile(uploadMessage);
    if (unsentMessages.some(({ id }) => id === this.inFlightId)) return;

    clearTimeout(this.resendTimerId);
    this.inFlightId = null;
    const readyMessage = unsentMessages.find((message) => !needsUpload(message));
    if (readyMessage) this.transmitMessage(readyMessage);
  }

  transmitMessage({ id, chatId, kind, text, attachmentId }) {
    this.inFlightId = id;
    this.scheduleResend(ACKNOWLEDGEMENT_TIMEOUT_MS);
    sendFrame('message.send', { id, chatId, kind, text, attachmentId });
  }

  async uploadFile(message) {
    const controller = new AbortController();
    this.upload = { messageId: message.id, controller };
    try {
      const attachment = await uploadAttachment(message.chatId, message, controller.signal);
      this.updateMessage(message.id, { attachmentId: attachment.id });
    } catch (error) {
      if (controller.signal.aborted) {
        this.startNextUpload();
        return;
      }
      if (TRANSIENT_ERROR_CODES.includes(error.code)) {
        this.uploadTimerId = setTimeout(() => this.startNextUpload(), RETRY_DELAY_MS);
        return;
      }
      reportUnlessApiError(error);
      this.updateMessage(message.id, { status: 'failed', errorCode: error.code });
    }
    this.startNextUpload();
  }

  startNextUpload() {
    this.upload = null;
    this.processMessages();
  }
}
