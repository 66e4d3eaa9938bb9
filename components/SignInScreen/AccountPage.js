import { useAccountForm } from "../../hooks/SignInScreen/useAccountForm";
import Button from "../../ui/Button";
import HeaderLink from "../../ui/HeaderLink";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import AboutLinks from "../shared/AboutLinks";
import AppPage from "../shared/navigation/AppPage";
import OfflineNotice from "../shared/notices/OfflineNotice";
import OperatorContact from "../shared/OperatorContact";
import AccountFields from "./AccountFields";

const nameOfWay = (isNew) => (isNew ? "Create account" : "Sign in");

/** Create account or Sign in, with the other of the two in its header. */
export default function AccountPage({
  purpose = "join camps and sync your records",
  isNew,
}) {
  const form = useAccountForm(isNew);
  return (
    <AppPage
      title={nameOfWay(form.isNew)}
      link={
        <HeaderLink
          label={nameOfWay(!form.isNew)}
          isDisabled={form.isBusy}
          onPress={form.switchWay}
        />
      }
      notices={<OfflineNotice />}
    >
      <Stack>
        <Words>
          {`${form.isNew ? "Create an account" : "Sign in"} to ${purpose}.`}
        </Words>
        <AccountFields form={form} />
        <Problem>{form.problem}</Problem>
        <Button
          label={nameOfWay(form.isNew)}
          look="main"
          isBusy={form.isBusy}
          onPress={form.submit}
        />
        {form.isNew ? (
          <Words kind="small">
            Your camp sees your name and animal, and never your email. By
            creating an account you accept the terms of use.
          </Words>
        ) : (
          <OperatorContact
            lead={
              form.error?.code === "suspended"
                ? "Want to know why it is suspended?"
                : "Forgotten your password?"
            }
          />
        )}
      </Stack>
      <AboutLinks />
    </AppPage>
  );
}
