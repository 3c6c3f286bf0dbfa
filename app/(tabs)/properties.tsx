import { PropertyPanes } from '@/components/properties/property-panes';

export default function PropertiesScreen() {
  return <PropertyPanes route="list" />;
}
