export interface SmsMessage {
  /** The sender name or number that is registered with the gateway. */
  sender: string;
  /** A Turkish mobile number in E.164 format. */
  recipient: string;
  content: string;
}

export interface SmsSender {
  /** Resolves once the gateway accepts the message. An error never includes `message.content`. */
  sendSms(message: SmsMessage, signal: AbortSignal): Promise<void>;
}
