import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';
import Hand from 'lucide-react-native/icons/hand';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import type { Medication } from '../domain/records';
import type { MedicationForm } from '../domain/records/medication';
import { IconTile } from '../ui/Icon';
import type { Tone } from '../ui/tokens';

const FORM_ICONS: Record<MedicationForm, LucideIcon> = {
  tablet: Tablets,
  capsule: Pill,
  liquid: Milk,
  drops: Droplet,
  injection: Syringe,
  patch: Bandage,
  inhaler: Wind,
  spray: SprayCan,
  cream: Hand,
  powder: Package,
  other: Pill,
};

const MEDICATION_TONES: Tone[] = ['blue', 'violet', 'accent', 'warning'];

function getNameTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MEDICATION_TONES[codeSum % MEDICATION_TONES.length] ?? 'blue';
}

interface MedicationIconProps {
  medication: Pick<Medication, 'name' | 'form'>;
  isStopped?: boolean;
  size?: number;
}

export function MedicationIcon({ medication, isStopped, size }: MedicationIconProps): ReactElement {
  const tone = isStopped ? 'neutral' : getNameTone(medication.name);
  return <IconTile icon={FORM_ICONS[medication.form]} tone={tone} size={size} />;
}
