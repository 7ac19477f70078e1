import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { HorizontalStack } from '../ui/Stack';
import type { PrintoutHandle } from './usePrintout';

interface PrintoutButtonsProps {
  handle: PrintoutHandle;
  isEmergency?: boolean;
}

export function PrintoutButtons({ handle, isEmergency }: PrintoutButtonsProps): ReactElement {
  const { pendingOutput, startOutput } = handle;
  return (
    <HorizontalStack>
      <Button
        label="Print"
        icon={Printer}
        variant={isEmergency ? 'emergency' : 'primary'}
        isBusy={pendingOutput === 'print'}
        onPress={() => startOutput('print')}
        style={styles.button}
      />
      <Button
        label="Share"
        icon={Share}
        variant={isEmergency ? 'primary' : 'secondary'}
        isBusy={pendingOutput === 'share'}
        onPress={() => startOutput('share')}
        style={styles.button}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
