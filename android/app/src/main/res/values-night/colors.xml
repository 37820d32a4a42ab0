<resources>
    <color name="canvas">#18120F</color>
    <color name="accent">#F0966A</color>
</resources>
