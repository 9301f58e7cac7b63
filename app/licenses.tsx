import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licenses from '@/assets/licenses.json';
import LicenseRow from '@/components/about/licenseRow';
import Header from '@/components/header';
import Screen from '@/components/screen';
import { useHeaderTint } from '@/hooks/useHeaderTint';
import { CONTENT_COLUMN_STYLE } from '@/lib/layout';

export default function LicensesScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useHeaderTint();
  return (
    <Screen>
      <Header title={t('about.licenses')} isScrolled={isScrolled} />
      <FlatList
        {...scrollProps}
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        renderItem={({ item: { name, license, paragraphIndexes } }) => (
          <LicenseRow
            name={name}
            license={license}
            notice={paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
          />
        )}
        contentContainerStyle={{
          ...CONTENT_COLUMN_STYLE,
          paddingBottom: insets.bottom,
        }}
      />
    </Screen>
  );
}
