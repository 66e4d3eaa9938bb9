import About from "../components/AboutScreen/About";
import AppPage from "../components/shared/navigation/AppPage";

export default function AboutScreen() {
  return (
    <AppPage title="About">
      <About />
    </AppPage>
  );
}
