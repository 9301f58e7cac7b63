import { useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { TEST_LOGINS } from '@/dev/standIns/testLogins';
import { applyOpacity, colors } from '@/lib/colors';
import { GUTTER } from '@/lib/layout';
import { getTextStyle } from '@/lib/typography';
import type { PlatformCredential, PlatformSignIn, RequestCredential } from '@/types/services';

type PendingRequest = { resolve: (credential: PlatformCredential | null) => void };

let showPicker: ((request: PendingRequest) => void) | undefined;

const requestTestLogin: RequestCredential = () =>
  new Promise((resolve) => {
    if (!showPicker) throw new Error('TestLoginPicker must be mounted before a sign-in.');
    showPicker({ resolve });
  });

export const testLoginSignIn: PlatformSignIn = {
  apple: requestTestLogin,
  google: requestTestLogin,
};

/** Appears in place of Apple's and Google's account choosers. */
export function TestLoginPicker() {
  const [request, setRequest] = useState<PendingRequest | null>(null);
  useEffect(() => {
    showPicker = setRequest;
  }, []);

  function resolveRequest(credential: PlatformCredential | null) {
    request?.resolve(credential);
    setRequest(null);
  }

  if (!request) return null;
  return (
    <Modal transparent aria-label="Test logins" onRequestClose={() => resolveRequest(null)}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <Text role="heading" style={styles.heading}>
            Choose a test login
          </Text>
          {TEST_LOGINS.map(({ email, name }) => (
            <Pressable
              key={email}
              role="button"
              onPress={() => resolveRequest({ identityToken: email })}
              style={styles.row}>
              <Text style={styles.name}>{name}</Text>
              <Text style={styles.email}>{email}</Text>
            </Pressable>
          ))}
          <Pressable role="button" onPress={() => resolveRequest(null)} style={styles.row}>
            <Text style={styles.cancel}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: applyOpacity(colors.background, 0.8),
  },
  card: { width: '100%', maxWidth: 400, borderRadius: 24, backgroundColor: colors.chrome },
  heading: { ...getTextStyle('heading', 'en'), color: colors.text, padding: GUTTER },
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: { ...getTextStyle('body', 'en'), color: colors.text },
  email: { ...getTextStyle('caption', 'en'), color: colors.textMuted },
  cancel: { ...getTextStyle('bodyStrong', 'en'), color: colors.accent, textAlign: 'center' },
});
