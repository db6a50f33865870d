import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../../utils/layout';
import { useAction } from '../../../utils/useAction';
import { AppText, Button, Card, IconButton, Row } from '../../atoms';
import { Notice } from '../Notice';
import { TopLayer } from '../TopLayer';
import { useStyles } from './styles';

/** Open for as long as it is rendered. One that `holdsTyping` doesn't close at a stray tap outside it. */
export function Dialog({ title, onClose, holdsTyping, top, children }) {
  const [styles, { fontScale }] = [useStyles(), useLayout()];
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {!holdsTyping && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        )}
        <Card gap="xs" style={[styles.sheet, { maxWidth: 520 * fontScale }]}>
          <Row gap="sm" style={styles.titleRow}>
            <AppText fill isHeading variant="title">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" tone="muted" size={24} onPress={onClose} />
          </Row>
          {top && <View style={styles.top}>{top}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
      <TopLayer />
    </Modal>
  );
}

export const DialogButtons = ({ onClose, ...confirm }) => (
  <Row wrap gap="md">
    <Button fill kind="soft" label="Cancel" onPress={onClose} />
    <Button fill {...confirm} />
  </Row>
);

/** Asks first, then runs `onConfirm`, and closes if that succeeds. */
export function ConfirmDialog({ title, text, label, tone = 'danger', onConfirm, onClose }) {
  const { run, isBusy, error } = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText>{text}</AppText>
      <Notice text={error} />
      <DialogButtons label={label} tone={tone} isBusy={isBusy} onPress={run} onClose={onClose} />
    </Dialog>
  );
}
