import HeadedSection from "./HeadedSection";
import Words from "./Words";

/** Running text. `sections` maps each heading to its paragraphs. */
export default function TextSections({ sections }) {
  return Object.entries(sections).map(([title, paragraphs]) => (
    <HeadedSection key={title} title={title}>
      {paragraphs.map((paragraph) => (
        <Words key={paragraph} selectable>
          {paragraph}
        </Words>
      ))}
    </HeadedSection>
  ));
}
