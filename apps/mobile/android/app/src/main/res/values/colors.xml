<resources>
    <color name="indigo">#6164F0</color>
</resources>
