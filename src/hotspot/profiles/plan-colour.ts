import { sites, type Site } from '@/storage/tables/sites';
import type { BooksPlace } from '../books/outbox';
import { saveShop } from '../books/shop';
import { readColour, type Colour } from '../colours';

// A plan's colour is one of the shop's details, so every device has it and the plan's script stays as it is.

export function planColour(
  { planColours = [] }: Pick<Site, 'planColours'>,
  plan: string,
): Colour | undefined {
  return readColour(planColours.find(([name]) => name === plan)?.[1]);
}

/** An empty colour is none. With no colour given, a renamed plan keeps the one that it had. */
export async function paintPlan(
  place: BooksPlace,
  oldName: string,
  name: string,
  chosen: string | undefined,
): Promise<void> {
  const site = place.storage.get(sites, { routerId: place.routerId }) ?? { planColours: [] };
  const colour = readColour(chosen ?? planColour(site, oldName));
  if (colour === planColour(site, name) && colour === planColour(site, oldName)) return;
  const others = (site.planColours ?? []).filter(([plan]) => plan !== oldName && plan !== name);
  await saveShop(place, { planColours: colour ? [...others, [name, colour]] : others });
}
