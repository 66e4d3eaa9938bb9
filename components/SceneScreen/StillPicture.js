// Drawn without expo-image and expo-linear-gradient, which load with the World.
import { Image } from "react-native";

export function StillPicture(props) {
  return <Image testID="meadow-still" fadeDuration={0} {...props} />;
}

export function gradientStyle(gradient) {
  return { experimental_backgroundImage: gradient };
}
