<resources>
    <string name="app_name">Kilotill</string>
</resources>
