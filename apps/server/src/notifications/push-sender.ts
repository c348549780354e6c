export interface PushSender {
  close(): Promise<void>;
}
