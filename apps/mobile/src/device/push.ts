export interface PushService {
  /** Resolves to whether the system lets the app notify. */
  requestPermission(): Promise<boolean>;
  register(): Promise<string | null>;
  /** Returns a way to stop listening. */
  onMessage(callback: () => void): () => void;
  unregister(): Promise<void>;
}

/** Talks to no vendor, so a closed phone hears nothing from it. docs/push.md says what to add. */
class LocalPushService implements PushService {
  permitted = true;
  private registered = false;
  private readonly listeners = new Set<() => void>();

  async requestPermission() {
    return this.permitted;
  }

  async register() {
    this.registered = this.permitted;
    return this.registered ? 'local-device' : null;
  }

  onMessage(callback: () => void) {
    this.listeners.add(callback);
    return () => void this.listeners.delete(callback);
  }

  async unregister() {
    this.registered = false;
  }

  /** Acts as a push arriving. */
  emit() {
    if (this.registered) {
      this.listeners.forEach(listener => listener());
    }
  }
}

export const localPushService = new LocalPushService();
export const pushService: PushService = localPushService;
