import { GONE_AFTER_MS, type Presence } from '@frutear/core/presence';
import type { Circle } from './circles';

export interface PresenceOutlet {
  show(viewerIds: string[], presence: Presence): void;
  hide(viewerIds: string[], presence: Presence): void;
}

/** The last positions in one walk. Only someone who has a position here is shown the others'. */
export class WalkPositions {
  private readonly last = new Map<string, Presence>();

  constructor(
    private circle: Circle,
    private readonly outlet: PresenceOutlet,
  ) {}

  get isEmpty(): boolean {
    return this.last.size === 0;
  }

  /** A `newcomer` has a fresh screen, and is shown everyone at once. */
  record(presence: Presence, newcomer: boolean, nowMs: number): void {
    this.refresh(nowMs);
    if (!this.counts(presence, this.circle, nowMs)) return;
    const companions = this.companionsOf(presence.userId);
    if (newcomer || !this.last.has(presence.userId)) {
      for (const companionId of companions)
        this.outlet.show([presence.userId], this.last.get(companionId)!);
    }
    this.last.set(presence.userId, presence);
    this.outlet.show(companions, presence);
  }

  /** Drops whoever no longer counts, and tells each pair that has stopped seeing each other. */
  refresh(nowMs: number, circle = this.circle): void {
    const everyone = [...this.last.values()];
    const dropped = everyone.filter((presence) => !this.counts(presence, circle, nowMs));
    if (circle === this.circle && dropped.length === 0) return;

    const before = everyone.map((presence) => ({
      presence,
      viewers: this.companionsOf(presence.userId),
    }));
    this.circle = circle;
    for (const { userId } of dropped) this.last.delete(userId);
    for (const { presence, viewers } of before) {
      const remaining = this.last.has(presence.userId) ? this.companionsOf(presence.userId) : [];
      this.outlet.hide(
        viewers.filter((id) => !remaining.includes(id)),
        presence,
      );
    }
  }

  private counts({ userId, ts }: Presence, circle: Circle, nowMs: number): boolean {
    return (
      nowMs < circle.endsAtMs && circle.strangersBySharer.has(userId) && nowMs - ts < GONE_AFTER_MS
    );
  }

  private companionsOf(userId: string): string[] {
    const strangers = this.circle.strangersBySharer.get(userId) ?? [];
    return [...this.last.keys()].filter((id) => id !== userId && !strangers.includes(id));
  }
}
