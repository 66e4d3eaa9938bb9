import AboutSection from "../components/SettingsScreen/AboutSection";
import AccountSection from "../components/SettingsScreen/AccountSection";
import BackupOutcome from "../components/SettingsScreen/BackupOutcome";
import BackupSection from "../components/SettingsScreen/BackupSection";
import FocusSection from "../components/SettingsScreen/FocusSection";
import NotificationsSection from "../components/SettingsScreen/NotificationsSection";
import ProfileSection from "../components/SettingsScreen/ProfileSection";
import AppPage from "../components/shared/navigation/AppPage";
import SyncNotice from "../components/shared/notices/SyncNotice";

export default function SettingsScreen() {
  return (
    <AppPage
      title="Settings"
      notices={
        <>
          <SyncNotice />
          <BackupOutcome />
        </>
      }
    >
      <FocusSection />
      <ProfileSection />
      <NotificationsSection />
      <BackupSection />
      <AccountSection />
      <AboutSection />
    </AppPage>
  );
}
