export interface Haptics {
  playFeedback(type: 'success' | 'error'): void;
}
