import { Fragment } from 'react';
import LoadMoreButton from './LoadMoreButton';
import Section from './Section';

/** A section for a short paged list. It renders nothing while the list is empty. */
export default function PagedSection({ result, renderItem, ...sectionProps }) {
  if (!result.data?.length) return null;
  return (
    <Section {...sectionProps}>
      {result.data.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      <LoadMoreButton result={result} />
    </Section>
  );
}
