import { Article } from '@/components/settings/article';

export default function PrivacyScreen() {
  return <Article name="privacy" />;
}
