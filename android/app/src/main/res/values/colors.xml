<resources>
    <color name="canvas">#FBF6EF</color>
    <color name="accent">#A9461D</color>
    <color name="icon_ground">#A9461D</color>
</resources>
