import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPluralUnit, parseQuantity } from '../../domain/quantity';
import type { DoseUnit } from '../../domain/records/medication';
import { TextBox } from '../../ui/form/TextField';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const BOX_WIDTH = 80;
const MAX_WIDTH_SCALE = 2.2;

/** The decimal pad has no slash, so it cannot type 1/2. */
export const QUANTITY_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  returnKeyType: 'done',
  autoCorrect: false,
} as const;

interface NumberBoxProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

/** A short input followed by the name of what it counts. */
export function NumberBox({ suffix, ...props }: NumberBoxProps & { suffix: string }): ReactElement {
  const { fontScale } = useTheme();
  return (
    <HorizontalStack overflow="wrap" style={{ flexShrink: 1 }}>
      <View style={{ width: BOX_WIDTH * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE) }}>
        <TextBox {...props} {...QUANTITY_INPUT_PROPS} />
      </View>
      <Text>{suffix}</Text>
    </HorizontalStack>
  );
}

export function QuantityBox({ unit, ...props }: NumberBoxProps & { unit: DoseUnit }): ReactElement {
  const result = parseQuantity(props.value);
  const isSingular =
    result.kind === 'valid' && result.quantityThousandths > 0 && result.quantityThousandths <= 1000;
  return <NumberBox {...props} suffix={isSingular ? unit : getPluralUnit(unit)} />;
}
