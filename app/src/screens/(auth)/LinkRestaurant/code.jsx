import { View } from 'react-native';
import { AppText, Button, Card, IconButton, Row } from '../../../components/atoms';
import { ConfirmDialog } from '../../../components/molecules';
import { useIsOffline } from '../../../sync/connection';
import { serverUrl } from '../../../sync/preferences';
import { useLayout } from '../../../utils/layout';
import { useCopy } from '../../../utils/useCopy';
import { useDialog } from '../../../utils/useDialog';
import { regenerateCode } from './api';
import { useStyles } from './styles';

export function LinkCode({ code }) {
  const [styles, { isWide }] = [useStyles(), useLayout()];
  return (
    <Card isInset gap="lg" style={styles.well}>
      <AppText variant="label">Link code</AppText>
      <Row
        testID="link-code"
        role="img"
        aria-label={`Link code: ${[...code].join(' ')}`}
        gap={isWide ? 6 : 3}
        style={styles.letters}
      >
        {[...code].map((letter, index) => (
          <View key={index} style={[styles.letter, index === code.length / 2 && styles.secondHalf]}>
            <AppText variant="title" allowFontScaling={false} style={isWide && styles.largeLetter}>
              {letter}
            </AppText>
          </View>
        ))}
      </Row>
      <Button {...useCopy(code, 'Copy code')} />
      <AppText variant="caption" align="center">
        Shown only once. Keep it as you would a password.
      </AppText>
    </Card>
  );
}

export const ServerAddress = () => (
  <Row style={useStyles().address}>
    <Row fill wrap style={{ columnGap: 12 }}>
      <AppText variant="label">Server address</AppText>
      <AppText selectable>{serverUrl()}</AppText>
    </Row>
    <IconButton {...useCopy(serverUrl(), 'Copy server address')} />
  </Row>
);

export function RegenerateButton({ restaurantId, onCode }) {
  const [dialog, ask] = useDialog(ConfirmDialog, {
    title: 'Regenerate the link code?',
    text: 'The old code stops working at once. No data arrives until your staff enter the new one. Your figures stay.',
    label: 'Regenerate',
    onConfirm: () => regenerateCode(restaurantId).then(onCode),
  });
  return (
    <>
      <Button kind="soft" icon="refresh" label="Regenerate code" disabled={useIsOffline()} onPress={ask} />
      {dialog}
    </>
  );
}
