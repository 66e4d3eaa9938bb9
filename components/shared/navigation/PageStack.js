import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { COLORS } from "../../../constants/colors";
import { useBackButton } from "../../../hooks/shared/useBackButton";
import {
  notePagesChanged,
  noteRequestHandled,
  useNavigationStore,
} from "../../../stores/navigation/navigationStore";
import Layer from "../../../ui/Layer";
import BrokenPage from "../faults/BrokenPage";

const Stack = createNativeStackNavigator();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.clear },
};
const OPTIONS = {
  headerShown: false,
  animation: "fade",
  animationDuration: 180,
};

// The Scene is drawn before navigation loads, so its route is a window onto it.
function WindowOnScene() {
  return null;
}

function guardPage({ children }) {
  return (
    <ErrorBoundary FallbackComponent={BrokenPage}>{children}</ErrorBoundary>
  );
}

function GoesBack({ navigation }) {
  useBackButton(navigation.goBack);
  return null;
}

/** The one native stack. `pages` maps each route to a function that gives its screen. */
export default function PageStack({ pages }) {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { requestedPage, pageStack, isPageOpen, openSheets } =
    useNavigationStore();

  useEffect(() => {
    if (!isReady || !requestedPage) return;
    navigation.navigate(requestedPage.name, requestedPage.params);
    noteRequestHandled();
  }, [isReady, navigation, requestedPage]);

  return (
    <Layer isInUse={isPageOpen && openSheets.length === 0}>
      {isPageOpen && <GoesBack navigation={navigation} />}
      <GestureHandlerRootView>
        <NavigationContainer
          ref={navigation}
          theme={THEME}
          documentTitle={{ enabled: false }}
          onReady={() => setIsReady(true)}
          initialState={pageStack}
          onStateChange={notePagesChanged}
        >
          <Stack.Navigator screenOptions={OPTIONS} screenLayout={guardPage}>
            <Stack.Screen name="Scene" component={WindowOnScene} />
            {Object.entries(pages).map(([name, getComponent]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </Layer>
  );
}
