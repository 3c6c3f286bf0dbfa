import { PropertyPanes } from '@/components/properties/property-panes';

export default function PropertyScreen() {
  return <PropertyPanes route="detail" />;
}
