import { MAX_MESSAGE_LENGTH } from '@protocol/limits';
import { countCodePoints } from '@protocol/text';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useServices } from '@/context/appContext';
import { usePrivacyCover } from '@/hooks/usePrivacyCover';
import { useMessageDraft } from '@/hooks/useThread';
import type { SendError } from '@/services/messages/messageService';
import { getMessageTextError } from '@/services/messages/thread';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { LengthCounter } from '../common/LengthCounter';
import { PageColumn } from '../common/PageColumn';
import { Touchable } from '../common/Touchable';
import { UncontrolledInput } from '../common/UncontrolledInput';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 50;
const DRAFT_ITEM_ID = 'draft';

interface ComposerProps {
  isConnected: boolean;
  error: SendError | null;
  /** Returns whether the message was accepted. */
  onSend(text: string): boolean;
  onEdit(): void;
}

export function Composer({ isConnected, error, onSend, onEdit }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saveDraft } = useServices().messages;
  const draft = useMessageDraft();
  const { isCovered, revealItem } = usePrivacyCover();
  const input = useRef<TextInput>(null);
  const visibleError = getMessageTextError(draft) === 'too_long' ? 'too_long' : error;

  function handleChangeText(text: string): void {
    revealItem(DRAFT_ITEM_ID);
    saveDraft(text);
    onEdit();
  }

  function handleSend(): void {
    if (!onSend(draft)) return;
    input.current?.clear();
    saveDraft('');
  }

  return (
    <BottomBar>
      <PageColumn width="reading" style={styles.composer}>
        {visibleError && <FieldError message={t(`messages.errors.${visibleError}`)} />}
        <View style={styles.row}>
          {draft !== '' && isCovered(DRAFT_ITEM_ID) ? (
            <Touchable onPress={() => revealItem(DRAFT_ITEM_ID)} style={styles.input}>
              <AppText color="secondaryText">{t('messages.revealDraft')}</AppText>
            </Touchable>
          ) : (
            <UncontrolledInput
              ref={input}
              label={t('messages.placeholder')}
              placeholder={t('messages.placeholder')}
              defaultValue={draft}
              multiline
              onChangeText={handleChangeText}
              style={styles.input}
            />
          )}
          <Touchable
            aria-label={t('messages.send')}
            disabled={!isConnected}
            onPress={handleSend}
            style={[styles.sendButton, !isConnected && styles.disabledSendButton]}
          >
            <Icon name="arrow-up" size={24} color={isConnected ? 'onTone' : 'secondaryText'} />
          </Touchable>
        </View>
        {countCodePoints(draft) >= COUNTER_MIN_LENGTH && (
          <LengthCounter text={draft} limit={MAX_MESSAGE_LENGTH} />
        )}
      </PageColumn>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((palette) => ({
  composer: { gap: SPACING.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    maxHeight: 132,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.mutedSurface,
  },
  sendButton: { borderRadius: RADIUS.round, backgroundColor: palette.primary },
  disabledSendButton: { backgroundColor: palette.mutedSurface },
}));
