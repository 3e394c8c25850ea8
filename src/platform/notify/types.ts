/** Notifications that this device raises for itself. Nothing is ever registered with a push service. */
export interface Notifier {
  /** Asks for permission where the system still lets it, and says whether notifications may be shown. */
  ask(channelName: string): Promise<boolean>;
  /** False when it could not be shown, as without permission. */
  show(title: string, body: string): Promise<boolean>;
}
