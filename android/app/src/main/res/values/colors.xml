<!-- The same values as src/theme/colors.ts. -->
<resources>
    <color name="background">#151718</color>
    <color name="accent">#8DC28A</color>
    <color name="text_secondary">#BDC3CB</color>
</resources>
