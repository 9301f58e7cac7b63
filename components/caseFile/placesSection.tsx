import PlaceRow from '@/components/caseFile/placeRow';
import SectionScrollView from '@/components/caseFile/sectionScrollView';
import type { Language } from '@/lib/languages';
import type { Place } from '@/types/api';

export default function PlacesSection({
  places,
  language,
}: {
  places: Place[];
  language: Language;
}) {
  return (
    <SectionScrollView language={language}>
      {places.map((place, index) => (
        <PlaceRow key={place.id} place={place} number={index + 1} language={language} />
      ))}
    </SectionScrollView>
  );
}
