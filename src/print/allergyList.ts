import { joinDetails } from '../domain/text';
import type { BinderStore } from '../store/BinderStore';
import { html, type Html } from './html';
import { NONE_RECORDED } from './pageParts';

export interface AllergyList {
  items: { id: string; substance: string; reaction: string }[];
  /** Printed when `items` is empty. */
  emptyText: string;
}

export function readAllergyList(binderStore: BinderStore): AllergyList {
  return {
    items: binderStore
      .listRecords('allergy')
      .map(({ id, substance, reaction }) => ({ id, substance, reaction })),
    emptyText: binderStore.profile.hasNoKnownAllergies ? 'No known allergies' : NONE_RECORDED,
  };
}

export function createAllergyBand({ items, emptyText }: AllergyList): Html {
  const texts = items.map(({ substance, reaction }) =>
    reaction ? `${substance} (${reaction})` : substance,
  );
  return html`<p class="band"><b>Allergies:</b> ${joinDetails(texts) || emptyText}</p>`;
}
