import { inSlices } from '@/lib/in-slices';
import { shapeOf } from './typed-code';

/** Few enough to read out to a customer. */
export const MOST_MATCHES = 8;

const SHORTEST_PART = 2;
const SLIP_LENGTHS = { least: 3, most: 32 };
const SHAPE_CHARACTERS = [...new Set(shapeOf('0123456789abcdefghijklmnopqrstuvwxyz'))];

/** Finds things by a name that was misread or only partly read. A search visits no name in JavaScript. */
export class NameIndex<Item> {
  private readonly byShape = new Map<string, Item[]>();
  /** Every shape, each between two line breaks. */
  private lines = '';

  static async of<Item>(items: Iterable<Item>, nameOf: (item: Item) => string): Promise<NameIndex<Item>> {
    const index = new NameIndex<Item>();
    await inSlices(items, (item) => {
      const shape = shapeOf(nameOf(item));
      const alike = index.byShape.get(shape);
      if (alike) alike.push(item);
      else index.byShape.set(shape, [item]);
    });
    index.lines = `\n${[...index.byShape.keys()].join('\n')}\n`;
    return index;
  }

  lookingLike(code: string): Item[] {
    const shape = shapeOf(code);
    return shape ? this.itemsOf([shape]) : [];
  }

  /** Stops once it has more than `MOST_MATCHES`. */
  containing(part: string): Item[] {
    const { lines } = this;
    const shape = shapeOf(part);
    const shapes: string[] = [];
    let at = shape.length < SHORTEST_PART ? -1 : lines.indexOf(shape);
    while (at >= 0 && shapes.length <= MOST_MATCHES) {
      const end = lines.indexOf('\n', at);
      shapes.push(lines.slice(lines.lastIndexOf('\n', at) + 1, end));
      at = lines.indexOf(shape, end);
    }
    return this.itemsOf(shapes);
  }

  /** One character wrong, missing or extra, or two neighbours swapped. */
  oneSlipFrom(code: string): Item[] {
    const shape = shapeOf(code);
    if (shape.length < SLIP_LENGTHS.least || shape.length > SLIP_LENGTHS.most) return [];
    const shapes = new Set<string>();
    for (let at = 0; at <= shape.length; at++) {
      const [head, tail] = [shape.slice(0, at), shape.slice(at)];
      shapes.add(head + tail.slice(1)).add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
      for (const character of SHAPE_CHARACTERS) {
        shapes.add(head + character + tail).add(head + character + tail.slice(1));
      }
    }
    return this.itemsOf([...shapes]);
  }

  private itemsOf(shapes: readonly string[]): Item[] {
    return shapes.flatMap((shape) => this.byShape.get(shape) ?? []);
  }
}
