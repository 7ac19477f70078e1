import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import { AccessibilityInfo } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { MAX_PACKET_PAGE_COUNT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { countPacketPages, listPacketDocuments } from '../../store/documents';
import { movePacketDocument } from '../../store/documentWrites';
import { IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { usePlatform } from '../../ui/PlatformContext';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { CloseButton } from '../../ui/Sheet';
import { HorizontalStack } from '../../ui/Stack';

export const PacketOrderSheet = observer(function PacketOrderSheet() {
  const binderStore = useBinderStore();
  const { haptics } = usePlatform();
  const reportWrite = useWriteFeedback();
  const documents = listPacketDocuments(binderStore);

  const moveDocument = (documentId: string, index: number, offset: -1 | 1) => {
    if (!reportWrite(movePacketDocument(binderStore, documentId, offset))) return;
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`Now ${index + offset + 1} of ${documents.length}`);
  };

  return (
    <Screen barLeft={null} barTitle="Packet order" barRight={<CloseButton label="Done" />}>
      <Footnote>These print behind the emergency page, from top to bottom.</Footnote>
      <RowGroup>
        {documents.map(({ id, title, pageCount }, index) => (
          <Row
            key={id}
            title={`${index + 1}. ${title}`}
            subtitle={formatCount(pageCount, 'page')}
            trailing={
              <HorizontalStack gap="xs">
                <IconButton
                  label={`Move ${title} earlier`}
                  icon={ArrowUp}
                  color={index === 0 ? 'controlBorder' : 'accent'}
                  isDisabled={index === 0}
                  onPress={() => moveDocument(id, index, -1)}
                />
                <IconButton
                  label={`Move ${title} later`}
                  icon={ArrowDown}
                  color={index === documents.length - 1 ? 'controlBorder' : 'accent'}
                  isDisabled={index === documents.length - 1}
                  onPress={() => moveDocument(id, index, 1)}
                />
              </HorizontalStack>
            }
          />
        ))}
      </RowGroup>
      <Footnote>
        {countPacketPages(binderStore)} of {MAX_PACKET_PAGE_COUNT} pages used
      </Footnote>
    </Screen>
  );
});
