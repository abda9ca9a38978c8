<resources>
    <color name="page">#1A1A2E</color>
    <color name="mark">#D12F4B</color>
    <color name="accent">#5C7AEA</color>
</resources>
