import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import HeaderBar from '@/components/headerBar';
import IconButton from '@/components/iconButton';
import { useIsRightToLeft, useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/lib/colors';
import { getFontStyle } from '@/lib/typography';

export default function SearchHeader({
  query,
  onChangeQuery,
  onClose,
  isScrolled,
}: {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
  isScrolled: SharedValue<boolean>;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Unlike a text's, an input's alignment is not mirrored by the layout.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <HeaderBar isScrolled={isScrolled}>
      <IconButton
        icon={ArrowLeft}
        isDirectional
        label={t('library.closeSearch')}
        onPress={onClose}
      />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        className="min-h-11 min-w-0 flex-1 text-text outline-none"
        style={[getFontStyle('sans', language), { fontSize: 18, textAlign }]}
      />
      {query !== '' && (
        <IconButton icon={X} label={t('library.clearSearch')} onPress={() => onChangeQuery('')} />
      )}
    </HeaderBar>
  );
}
