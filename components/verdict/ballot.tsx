import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import Text from '@/components/text';
import BallotOption from '@/components/verdict/ballotOption';
import VerdictLayout from '@/components/verdict/verdictLayout';
import type { CaseDetail } from '@/types/api';

/** The form for a first vote, or for changing the vote for `currentOptionId`. */
export default function Ballot({
  caseDetail,
  currentOptionId,
  onSubmit,
  onCancel,
}: {
  caseDetail: CaseDetail;
  currentOptionId: string | undefined;
  onSubmit: (optionId: string) => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const [selectedOptionId, setSelectedOptionId] = useState(currentOptionId);
  const isChange = currentOptionId !== undefined;

  function selectOption(optionId: string) {
    setSelectedOptionId(optionId);
    void Haptics.selectionAsync();
  }

  return (
    <VerdictLayout
      caseDetail={caseDetail}
      actions={
        <>
          {isChange && (
            <Button
              label={t('common.cancel')}
              variant="outline"
              className="grow"
              onPress={onCancel}
            />
          )}
          <Button
            label={t('verdict.submit')}
            className="max-w-full grow"
            isDisabled={selectedOptionId === undefined}
            onPress={() => selectedOptionId && onSubmit(selectedOptionId)}
          />
        </>
      }>
      <Text color="textMuted">{t(isChange ? 'verdict.changeHint' : 'verdict.voteHint')}</Text>
      <View role="radiogroup" aria-label={caseDetail.verdictQuestion} className="mt-3 gap-2.5">
        {caseDetail.verdictOptions.map(({ id, label }) => (
          <BallotOption
            key={id}
            label={label}
            language={caseDetail.language}
            isSelected={id === selectedOptionId}
            onSelect={() => selectOption(id)}
          />
        ))}
      </View>
    </VerdictLayout>
  );
}
