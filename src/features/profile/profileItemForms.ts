import { type, type Type } from 'arktype';
import type { ComponentProps } from 'react';

import { createNameRule } from '../../domain/formRules';
import type { ProfileItemType } from '../../store/profile';
import type { TextField } from '../../ui/form/TextField';

export type ItemValues = Record<string, string>;

type ItemField = { name: string } & Pick<
  ComponentProps<typeof TextField>,
  'label' | 'hint' | 'placeholder' | 'autoCapitalize'
>;

interface ItemForm {
  noun: string;
  schema: Type<ItemValues>;
  /** The first field names the item. */
  fields: [ItemField, ...ItemField[]];
}

export const ITEM_FORMS: Record<ProfileItemType, ItemForm> = {
  allergy: {
    noun: 'allergy',
    schema: type({
      substance: createNameRule('Enter what they’re allergic to.'),
      reaction: createNameRule(),
    }).as<ItemValues>(),
    fields: [
      { name: 'substance', label: 'Allergic to', hint: 'A medication, food or material.' },
      { name: 'reaction', label: 'Reaction', placeholder: 'What happens', autoCapitalize: 'none' },
    ],
  },
  condition: {
    noun: 'condition',
    schema: type({ name: createNameRule('Enter the condition’s name.') }).as<ItemValues>(),
    fields: [{ name: 'name', label: 'Condition', hint: 'As the doctor names it.' }],
  },
  insurance: {
    noun: 'insurance',
    schema: type({
      carrier: createNameRule('Enter the insurer or the plan’s name.'),
      memberNumber: createNameRule(),
      groupNumber: createNameRule(),
    }).as<ItemValues>(),
    fields: [
      { name: 'carrier', label: 'Insurer or plan', autoCapitalize: 'words' },
      { name: 'memberNumber', label: 'Member ID', autoCapitalize: 'characters' },
      { name: 'groupNumber', label: 'Group number', autoCapitalize: 'characters' },
    ],
  },
};
