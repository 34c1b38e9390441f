<resources>
    <string name="app_name">Monitor Fiscal</string>
</resources>
