import { Article } from '@/components/settings/article';

export default function TermsScreen() {
  return <Article name="terms" />;
}
