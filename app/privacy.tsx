import LegalPage from '@/components/about/legalPage';

export default function PrivacyScreen() {
  return <LegalPage page="privacy" />;
}
