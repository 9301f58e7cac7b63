import LegalPage from '@/components/about/legalPage';

export default function TermsScreen() {
  return <LegalPage page="terms" />;
}
