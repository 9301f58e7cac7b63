import RadioCard from '@/components/radioCard';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';

export default function BallotOption(props: {
  label: string;
  language: Language;
  isSelected: boolean;
  onSelect: () => void;
}) {
  return (
    <RadioCard {...props}>
      <Text language={props.language} className="shrink">
        {props.label}
      </Text>
    </RadioCard>
  );
}
