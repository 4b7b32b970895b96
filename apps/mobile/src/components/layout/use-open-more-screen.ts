import { useNavigation } from "@react-navigation/native";

type MoreTabParams = Extract<ReactNavigation.RootParamList["Tabs"], { screen: "More" }>["params"];
type MoreScreenTarget = Extract<MoreTabParams, { screen: string }>;

/** Returns a function that opens a screen of the More tab's stack from anywhere in the app. */
export function useOpenMoreScreen(): (target: MoreScreenTarget) => void {
    const navigation = useNavigation();
    return (target) => {
        // `initial: false` keeps the More menu below the target when the tab has not been opened yet.
        navigation.navigate(
            "Tabs",
            { params: { ...target, initial: false }, screen: "More" },
            { pop: true },
        );
    };
}
