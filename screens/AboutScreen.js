import About from "../components/AboutScreen/About";
import AppPage from "../components/shared/AppPage";

export default function AboutScreen() {
  return (
    <AppPage title="About">
      <About />
    </AppPage>
  );
}
