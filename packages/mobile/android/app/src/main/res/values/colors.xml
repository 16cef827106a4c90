<resources>
    <color name="brand">#0761E0</color>
    <color name="accent">#0761E0</color>
    <color name="page">#F4F5F8</color>
</resources>
