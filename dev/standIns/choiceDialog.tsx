import { useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { applyOpacity, colors } from '@/lib/colors';
import { GUTTER } from '@/lib/layout';
import { getTextStyle } from '@/lib/typography';

type Question<Value> = {
  title: string;
  message?: string;
  choices: { value: Value; label: string; description: string }[];
};
type PendingQuestion = Question<unknown> & { resolve: (choiceIndex: number | null) => void };

let showQuestion: ((question: PendingQuestion) => void) | undefined;

/** Resolves with the chosen value, or with null for Cancel. */
export async function requestChoice<Value>(question: Question<Value>): Promise<Value | null> {
  const choiceIndex = await new Promise<number | null>((resolve) => {
    if (!showQuestion) throw new Error('ChoiceDialog must be mounted before requestChoice.');
    showQuestion({ ...question, resolve });
  });
  return choiceIndex === null ? null : (question.choices[choiceIndex]?.value ?? null);
}

/** Appears in place of a system dialog, such as an account chooser or a payment sheet. */
export function ChoiceDialog() {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);
  useEffect(() => {
    showQuestion = setQuestion;
  }, []);

  function resolveQuestion(choiceIndex: number | null) {
    question?.resolve(choiceIndex);
    setQuestion(null);
  }

  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => resolveQuestion(null)}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {question.title}
            </Text>
            {!!question.message && <Text style={styles.description}>{question.message}</Text>}
          </View>
          {question.choices.map(({ label, description }, choiceIndex) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => resolveQuestion(choiceIndex)}
              style={styles.row}>
              <Text style={styles.label}>{label}</Text>
              <Text style={styles.description}>{description}</Text>
            </Pressable>
          ))}
          <Pressable role="button" onPress={() => resolveQuestion(null)} style={styles.row}>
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
  header: { padding: GUTTER, gap: 4 },
  title: { ...getTextStyle('heading', 'en'), color: colors.text },
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { ...getTextStyle('body', 'en'), color: colors.text },
  description: { ...getTextStyle('caption', 'en'), color: colors.textMuted },
  cancel: { ...getTextStyle('bodyStrong', 'en'), color: colors.accent, textAlign: 'center' },
});
