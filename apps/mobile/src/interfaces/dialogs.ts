export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true when the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}
