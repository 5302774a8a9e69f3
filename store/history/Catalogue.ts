import { once } from 'es-toolkit/function';
import { nameKey } from '../../domain/names';
import type { Id } from '../../types/records';

/** Past this many changed items, one sort beats moving each into place. */
const FEW = 8;

/**
 * Named things, kept in order and found by id or name without a scan. Each view
 * is built when first asked for, so that the first screen waits for no other.
 */
export class Catalogue<Item extends { id: Id; name: string }> {
  private readonly byId: () => Map<Id, Item>;
  private byName: Map<string, Id> | null = null;
  private sorted: readonly Item[] | null = null;

  constructor(
    listItems: () => readonly Item[],
    private readonly precedes: (a: Item, b: Item) => boolean,
  ) {
    this.byId = once(() => new Map(listItems().map(item => [item.id, item])));
  }

  /** A new array after every change, so that screens notice. */
  get ordered(): readonly Item[] {
    this.sorted ??= [...this.byId().values()].sort((a, b) =>
      this.precedes(a, b) ? -1 : 1,
    );
    return this.sorted;
  }

  get(id: Id | null): Item | undefined {
    return id === null ? undefined : this.byId().get(id);
  }

  named(name: string): Item | undefined {
    this.byName ??= new Map(
      this.ordered.map(item => [nameKey(item.name), item.id]),
    );
    return this.get(this.byName.get(nameKey(name)) ?? null);
  }

  putAll(items: readonly Item[]): void {
    if (items.length > FEW) {
      this.sorted = null;
    }
    for (const item of items) {
      const old = this.get(item.id);
      this.byId().set(item.id, item);
      this.sorted &&= this.replaced(this.sorted, old, item);
      if (old?.name !== item.name) {
        this.forgetName(old);
        this.byName?.set(nameKey(item.name), item.id);
      }
    }
  }

  delete(id: Id): void {
    this.forgetName(this.get(id));
    this.byId().delete(id);
    this.sorted &&= this.sorted.filter(item => item.id !== id);
  }

  private forgetName(item: Item | undefined): void {
    if (item) {
      this.byName?.delete(nameKey(item.name));
    }
  }

  private replaced(sorted: readonly Item[], old: Item | undefined, item: Item) {
    const items = sorted.slice();
    if (old) {
      items.splice(items.indexOf(old), 1);
    }
    // What was just used belongs at the front, so this scan ends at once.
    const place = items.findIndex(other => this.precedes(item, other));
    items.splice(place < 0 ? items.length : place, 0, item);
    return items;
  }
}
