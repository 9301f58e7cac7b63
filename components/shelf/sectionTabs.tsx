import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Text from '@/components/text';
import type { ShelfSection } from '@/hooks/shelf/useShelf';
import { mergeClassNames } from '@/lib/classNames';
import { TAB_LIST_PROPS, TAB_ROLE } from '@/lib/tabRoles';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';

const SHELF_SECTIONS = ['cases', 'highlights'] as const;

export default function SectionTabs({
  selectedSection,
  onSelect,
}: {
  selectedSection: ShelfSection;
  onSelect: (section: ShelfSection) => void;
}) {
  const { t } = useTranslation();
  return (
    <View {...TAB_LIST_PROPS} className="mx-gutter mb-3 flex-row rounded-card bg-surface p-0.5">
      {SHELF_SECTIONS.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Pressable
            key={section}
            role={TAB_ROLE}
            aria-label={t(`shelf.${section}.title`)}
            aria-selected={isSelected}
            onPress={() => onSelect(section)}
            className={mergeClassNames(
              'min-h-11 flex-1 items-center justify-center rounded-card px-2 active:opacity-70',
              isSelected && 'bg-surfaceRaised'
            )}>
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center">
              {t(`shelf.${section}.title`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
