import type { ReactNode } from "react";

import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import { z } from "zod";

import { renderComponent } from "../../../test/render-component";
import { Button } from "../Button";
import { ScrollBody } from "../layout/ScrollBody";
import { FormTextField } from "./FormTextField";
import { useFormSubmit } from "./use-form-submit";
import { useZodForm } from "./use-zod-form";

const FIELD_TOP = 100;
const schema = z.object({ title: z.string().min(1) });

function TitleForm(): ReactNode {
    const form = useZodForm(schema, { title: "" });
    const submit = useFormSubmit(form, () => undefined);
    return (
        <ScrollBody>
            <FormTextField control={form.control} label="Title" name="title" />
            <Button label="Save" {...submit} />
        </ScrollBody>
    );
}

/** Returns the mock of `scrollTo`. */
async function submitEmptyForm(scrollOffset: number): Promise<jest.SpyInstance> {
    jest.spyOn(View.prototype, "measureLayout").mockImplementation((_ancestor, onSuccess) =>
        onSuccess(0, FIELD_TOP, 358, 72),
    );
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
    await renderComponent(<TitleForm />);
    const [scrollView] = screen.container.queryAll(({ type }) => type === "RCTScrollView");
    if (!scrollView) throw new Error("ScrollBody rendered no RCTScrollView");
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
    await fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await screen.findByText("Fill in this field");
    return scrollTo;
}

test("an invalid submission scrolls back to the label of a field above the viewport", async () => {
    const scrollTo = await submitEmptyForm(400);

    expect(scrollTo).toHaveBeenCalledWith({ animated: false, y: FIELD_TOP - 16 });
});

test("an invalid submission does not scroll while the field's label is visible", async () => {
    const scrollTo = await submitEmptyForm(0);

    expect(scrollTo).not.toHaveBeenCalled();
});
