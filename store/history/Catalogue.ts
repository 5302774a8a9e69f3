import { nameKey } from '../../domain/names';
import type { Id } from '../../types/records';

/** Past this many changed items, one sort beats moving each into place. */
const FEW = 8;

/** Named things, kept in order and found by id or name without a scan. */
export class Catalogue<Item extends { id: Id; name: string }> {
  /** A new array after every change, so that screens notice. */
  ordered: readonly Item[] = [];
  private readonly byId = new Map<Id, Item>();
  private byName: Map<string, Id> | null = null;

  constructor(
    items: readonly Item[],
    private readonly precedes: (a: Item, b: Item) => boolean,
  ) {
    this.putAll(items);
  }

  get(id: Id | null): Item | undefined {
    return id === null ? undefined : this.byId.get(id);
  }

  named(name: string): Item | undefined {
    // Folding every name is slow, and the first screen does not need it.
    this.byName ??= new Map(
      this.ordered.map(item => [nameKey(item.name), item.id]),
    );
    return this.get(this.byName.get(nameKey(name)) ?? null);
  }

  putAll(items: readonly Item[]): void {
    for (const item of items) {
      const old = this.byId.get(item.id);
      this.byId.set(item.id, item);
      if (old?.name !== item.name) {
        this.forgetName(old);
        this.byName?.set(nameKey(item.name), item.id);
      }
      if (items.length <= FEW) {
        this.move(old, item);
      }
    }
    if (items.length > FEW) {
      this.ordered = [...this.byId.values()].sort((a, b) =>
        this.precedes(a, b) ? -1 : 1,
      );
    }
  }

  delete(id: Id): void {
    this.forgetName(this.byId.get(id));
    this.byId.delete(id);
    this.ordered = this.ordered.filter(item => item.id !== id);
  }

  private forgetName(item: Item | undefined): void {
    if (item) {
      this.byName?.delete(nameKey(item.name));
    }
  }

  private move(old: Item | undefined, item: Item): void {
    const ordered = this.ordered.slice();
    if (old) {
      ordered.splice(ordered.indexOf(old), 1);
    }
    // What was just used belongs at the front, so this scan ends at once.
    const place = ordered.findIndex(other => this.precedes(item, other));
    ordered.splice(place < 0 ? ordered.length : place, 0, item);
    this.ordered = ordered;
  }
}
