import HeadedSection from "../../ui/HeadedSection";
import AboutLinks from "../shared/AboutLinks";

export default function AboutSection() {
  return (
    <HeadedSection title="About">
      <AboutLinks />
    </HeadedSection>
  );
}
