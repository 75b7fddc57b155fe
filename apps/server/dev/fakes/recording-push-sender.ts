export interface RecordingPushSender {
  sentMessages: object[];
}

export function createRecordingPushSender(): RecordingPushSender {
  return { sentMessages: [] };
}
