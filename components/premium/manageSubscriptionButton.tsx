import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/button';
import { getManageSubscriptionUrl, openExternalUrl } from '@/lib/externalLinks';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { SubscriptionDetails } from '@/types/api';

export default function ManageSubscriptionButton({
  subscription,
  ...buttonProps
}: Pick<ComponentProps<typeof Button>, 'variant' | 'className'> & {
  subscription: SubscriptionDetails;
}) {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={t(`subscription.manage.${subscription.store}`)}
      icon={ExternalLink}
      isIconDirectional
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      onPress={() => openExternalUrl(getManageSubscriptionUrl(subscription))}
    />
  );
}
